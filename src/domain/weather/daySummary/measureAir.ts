import type { Measurements } from '../../cards/condition';
import { getDifference, getMax, getMean, getMin } from '../statistics';
import { getWindChillC } from '../windChill';
import {
  AFTERNOON,
  DAYTIME,
  EARLY_MORNING,
  OVERNIGHT,
  selectPeriod,
  type DayHour,
} from './dayHours';

export function measureOvernightAir(hours: DayHour[]): Measurements {
  const overnight = selectPeriod(hours, OVERNIGHT);
  return {
    overnightMinTempC: getMin(overnight.map(({ temp }) => temp)),
    overnightMinDewPointC: getMin(overnight.map(({ dewPoint }) => dewPoint)),
    overnightMaxHumidityPercent: getMax(overnight.map(({ humidity }) => humidity)),
    overnightCloudPercent: getMean(overnight.map(({ cloudCover }) => cloudCover)),
    overnightWindKmh: getMean(overnight.map(({ windKmh }) => windKmh)),
  };
}

export function measureTemperatureChange(hours: DayHour[]): Measurements {
  const firstHour = selectPeriod(hours, [0, 1]).at(0);
  const lastHour = selectPeriod(hours, [23, 24]).at(0);
  return {
    warmingC: getDifference(
      getMax(selectPeriod(hours, AFTERNOON).map(({ temp }) => temp)),
      getMin(selectPeriod(hours, EARLY_MORNING).map(({ temp }) => temp)),
    ),
    startTempC: firstHour?.temp,
    endDewPointC: lastHour?.dewPoint,
    // Midnight to midnight cancels the daily cycle, which leaves the change of air mass.
    coolingC: getDifference(firstHour?.temp, lastHour?.temp),
    dewPointDropC: getDifference(firstHour?.dewPoint, lastHour?.dewPoint),
  };
}

export function measureHumidity(hours: DayHour[]): Measurements {
  return {
    minHumidityPercent: getMin(hours.map(({ humidity }) => humidity)),
    daytimeDewPointC: getMean(selectPeriod(hours, DAYTIME).map(({ dewPoint }) => dewPoint)),
  };
}

export function measureWind(hours: DayHour[]): Measurements {
  const windChills = hours.map(({ temp, windKmh }) =>
    windKmh === undefined ? undefined : getWindChillC(temp, windKmh),
  );
  const minWindChillC = getMin(windChills);
  return {
    maxWindKmh: getMax(hours.map(({ windKmh }) => windKmh)),
    maxGustKmh: getMax(hours.map(({ gustKmh }) => gustKmh)),
    afternoonWindKmh: getMean(selectPeriod(hours, AFTERNOON).map(({ windKmh }) => windKmh)),
    minWindChillC,
    windChillDropC: getDifference(getMin(hours.map(({ temp }) => temp)), minWindChillC),
  };
}

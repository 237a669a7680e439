import album from './album.json';
import card from './card.json';
import common from './common.json';
import explainer from './explainer.json';
import fact from './fact.json';
import mascot from './mascot.json';
import onboarding from './onboarding.json';
import pack from './pack.json';
import place from './place.json';
import recovery from './recovery.json';
import reminders from './reminders.json';
import season from './season.json';
import settings from './settings.json';
import share from './share.json';
import sky from './sky.json';
import today from './today.json';
import units from './units.json';
import weather from './weather.json';
import widgets from './widgets.json';
import world from './world.json';

export const EN_MESSAGES = {
  album,
  card,
  common,
  explainer,
  fact,
  mascot,
  onboarding,
  pack,
  place,
  recovery,
  reminders,
  season,
  settings,
  share,
  sky,
  today,
  units,
  weather,
  widgets,
  world,
};

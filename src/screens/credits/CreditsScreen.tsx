import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { DetailScreen } from '@/components/DetailScreen';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { InfoRow, LinkRow } from '@/components/ListRow';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Sheet } from '@/components/Sheet';
import licences from '@/data/generated/licences.json';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

/** Credits whose row opens the full licence text. */
const LICENSED_CREDITS = [
  { id: 'stars', icon: 'sparkles' },
  { id: 'coastlines', icon: 'earth' },
  { id: 'font', icon: 'text' },
  { id: 'icons', icon: 'shapes' },
] as const;

const OTHER_CREDITS = [
  { id: 'places', icon: 'location' },
  { id: 'astronomy', icon: 'planet' },
  { id: 'facts', icon: 'bulb' },
] as const;

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactElement {
  const { t } = useLocalizer();
  const [openLicenceId, setOpenLicenceId] = useState<keyof typeof licences | null>(null);
  return (
    <DetailScreen title={t('settings.credits.title')} onDismiss={navigation.goBack}>
      <ScreenScrollView>
        <EmptyState
          expression="excited"
          badgeIcon="heart"
          tone="danger"
          title={t('settings.credits.heading')}
          message={t('settings.credits.message')}
        />
        <ListGroup>
          {LICENSED_CREDITS.map(({ id, icon }) => (
            <LinkRow
              key={id}
              icon={icon}
              title={t(`settings.credits.${id}.title`)}
              detail={t(`settings.credits.${id}.detail`)}
              onPress={() => setOpenLicenceId(id)}
            />
          ))}
          {OTHER_CREDITS.map(({ id, icon }) => (
            <InfoRow
              key={id}
              icon={icon}
              title={t(`settings.credits.${id}.title`)}
              detail={t(`settings.credits.${id}.detail`)}
            />
          ))}
        </ListGroup>
      </ScreenScrollView>
      {openLicenceId && (
        <Sheet
          title={t(`settings.credits.${openLicenceId}.title`)}
          onClose={() => setOpenLicenceId(null)}
        >
          <AppText variant="detail" color="textSecondary" maxFontScale={1.5}>
            {licences[openLicenceId]}
          </AppText>
        </Sheet>
      )}
    </DetailScreen>
  );
}

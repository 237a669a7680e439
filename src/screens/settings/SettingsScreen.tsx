import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Nimbo } from '@/art/mascot/Nimbo';
import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { LinkRow } from '@/components/ListRow';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TabScreen } from '@/components/TabScreen';
import { useLocalizer } from '@/hooks/useLocalizer';

import { DisplaySection } from './DisplaySection';
import { PermissionsSection } from './PermissionsSection';
import { PlaceSection } from './PlaceSection';
import { RemindersSection } from './RemindersSection';
import { ResetAlbumRow } from './ResetAlbumRow';

export function SettingsScreen(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <TabScreen icon="settings" title={t('common.tabs.Settings')} subtitle={t('settings.subtitle')}>
      <ScreenScrollView ref={scrollViewRef}>
        <PlaceSection />
        <DisplaySection />
        <RemindersSection />
        <PermissionsSection />
        <ListGroup title={t('settings.about')}>
          <LinkRow
            icon="shield-checkmark"
            tone="success"
            title={t('settings.privacy.title')}
            detail={t('settings.privacy.summary')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <LinkRow
            icon="heart"
            title={t('settings.credits.title')}
            detail={t('settings.credits.summary')}
            onPress={() => navigation.navigate('Credits')}
          />
          <ResetAlbumRow />
        </ListGroup>
        <View style={styles.footer}>
          <Nimbo size={72} />
          <AppText variant="detail" color="textMuted" align="center">
            {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
          </AppText>
        </View>
      </ScreenScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center' },
});

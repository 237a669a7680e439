import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardGridHandle } from '@/components/cardGrid/CardGrid';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabScreen } from '@/components/TabScreen';
import type { Edition } from '@/domain/season/edition';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useToday } from '@/state/useNow';
import { spacing } from '@/styles/tokens';

import { CardGallery } from '../album/CardGallery';
import { EditionButton } from './EditionButton';
import { describeEdition } from './editionText';
import { PageBanner } from './PageBanner';
import { PageRules } from './PageRules';
import { usePageSections } from './usePageSections';
import { useSeasonBook } from './useSeasonBook';

export function SeasonScreen(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const gridRef = useRef<CardGridHandle>(null);
  const { editions, edition, page, selectEdition, selectPage } = useSeasonBook();
  const sections = usePageSections(page);
  const [currentEdition] = editions;

  function openEdition(nextEdition: Edition): void {
    selectEdition(nextEdition);
    gridRef.current?.jumpToTop();
  }

  return (
    <TabScreen
      icon="book"
      title={t('season.title')}
      subtitle={describeEdition(localizer, edition, today)}
      action={
        editions.length > 1 && (
          <EditionButton editions={editions} selectedEdition={edition} onSelect={openEdition} />
        )
      }
    >
      <CardGallery
        gridRef={gridRef}
        sections={sections}
        header={
          <View style={styles.header}>
            {edition !== currentEdition && (
              <Notice
                icon="time"
                tone="info"
                text={t('season.edition.earlierNotice')}
                action={{
                  label: t('season.edition.showCurrent'),
                  onPress: () => openEdition(currentEdition),
                }}
              />
            )}
            <SegmentedControl
              label={t('season.pageSelector')}
              options={edition.pages.map(({ index, name }) => ({
                value: index,
                label: t(`season.names.${name}`),
              }))}
              selectedValue={page.index}
              maxRowFontScale={1.1}
              onSelect={selectPage}
            />
            <PageBanner page={page} />
          </View>
        }
        footer={<PageRules page={page} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
});

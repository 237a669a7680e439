import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import type { CardGridHandle } from '@/components/cardGrid/CardGrid';
import { IconButton } from '@/components/IconButton';
import { layoutStyles } from '@/components/layoutStyles';
import { SearchBar } from '@/components/SearchBar';
import { TabScreen } from '@/components/TabScreen';
import { EMPTY_FILTER, isFilterActive } from '@/domain/album/albumFilter';
import { getAlbumProgress } from '@/domain/album/albumProgress';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useOwnedCards } from '@/state/useAlbum';
import { spacing } from '@/styles/tokens';

import { CardGallery } from './CardGallery';
import { FilterBar } from './FilterBar';
import { FilterSummary } from './FilterSummary';
import { NoResults } from './NoResults';
import { PackPointer } from './PackPointer';
import { ThemeJumpButton } from './ThemeJumpButton';
import { useAlbumSections, type AlbumQuery } from './useAlbumSections';

const EMPTY_QUERY: AlbumQuery = { filter: EMPTY_FILTER, searchText: null };

export function AlbumScreen(): ReactElement {
  const { t } = useLocalizer();
  const gridRef = useRef<CardGridHandle>(null);
  const progress = getAlbumProgress(useOwnedCards());
  const [query, setQuery] = useState(EMPTY_QUERY);
  // The grid follows in an interruptible render, so it never delays a keystroke.
  const gridQuery = useDeferredValue(query);
  const sections = useAlbumSections(gridQuery);

  const isSearchOpen = query.searchText !== null;
  const isFiltered = gridQuery.searchText === null && isFilterActive(gridQuery.filter);
  const cardCount = sections.reduce((count, { items }) => count + items.length, 0);
  useAnnouncement(
    cardCount < progress.totalCount ? t('album.cardCount', { count: cardCount }) : null,
  );

  function updateQuery(changes: Partial<AlbumQuery>): void {
    setQuery({ ...query, ...changes });
    gridRef.current?.jumpToTop();
  }

  const resetQuery = (): void => updateQuery(EMPTY_QUERY);

  return (
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
      <TabScreen
        icon="albums"
        title={t('album.title')}
        subtitle={t('album.progress', { ...progress })}
        action={
          <IconButton
            icon={isSearchOpen ? 'close' : 'search'}
            label={t(isSearchOpen ? 'album.search.close' : 'album.search.open')}
            onPress={() => updateQuery({ searchText: isSearchOpen ? null : '' })}
          />
        }
      >
        {query.searchText === null ? (
          <FilterBar filter={query.filter} onChange={(filter) => updateQuery({ filter })}>
            {sections.length > 1 && (
              <ThemeJumpButton
                sections={sections}
                onJump={(key) => gridRef.current?.jumpToSection(key)}
              />
            )}
          </FilterBar>
        ) : (
          <View style={[layoutStyles.column, styles.search]}>
            <SearchBar
              autoFocus
              label={t('album.search.label')}
              value={query.searchText}
              onChangeText={(searchText) => updateQuery({ searchText })}
            />
          </View>
        )}
        <CardGallery
          gridRef={gridRef}
          sections={sections}
          header={
            <>
              {isFiltered && cardCount > 0 && (
                <FilterSummary cardCount={cardCount} onClear={resetQuery} />
              )}
              {progress.foundCount === 0 && !isFiltered && !isSearchOpen && <PackPointer />}
            </>
          }
          emptyState={<NoResults query={gridQuery} onReset={resetQuery} />}
        />
      </TabScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});

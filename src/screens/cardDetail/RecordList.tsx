import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layoutStyles } from '@/components/layoutStyles';
import type { OwnedCard } from '@/domain/album/album';
import type { CardTemplate } from '@/domain/cards/cardTemplate';
import { getRecordFields, type RecordField } from '@/domain/cards/recordFields';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/state/useNow';
import { spacing } from '@/styles/tokens';

import { getRecordIcon } from './recordIcons';

function RecordRow({
  field,
  ownedCard,
}: {
  field: RecordField;
  ownedCard: OwnedCard;
}): ReactElement {
  const { t, formatContent, formatDate, formatQuantity } = useLocalizer();
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  const date = ownedCard.recordDates[field.id];
  const dateText = date === useToday() ? t('card.back.today') : formatDate(date, 'dayMonthYear');
  const label = formatContent(field, 'label');
  const value = formatQuantity(ownedCard.records[field.id], field.unit);
  const { name, color } = getRecordIcon(field.unit);
  const texts = (
    <View style={!isLargeText && layoutStyles.fill}>
      <AppText variant="detail" maxFontScale={1.7}>
        {label}
      </AppText>
      <AppText variant="caption" color="textMuted" maxFontScale={1.7}>
        {dateText}
      </AppText>
    </View>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}, ${dateText}`}
      style={[styles.record, { borderColor: colors.divider }]}
    >
      <View style={styles.row}>
        <Icon name={name} color={color} />
        {!isLargeText && texts}
        <AppText
          weight="bold"
          maxFontScale={1.6}
          style={isLargeText ? layoutStyles.fill : styles.value}
        >
          {value}
        </AppText>
      </View>
      {isLargeText && texts}
    </View>
  );
}

interface RecordListProps {
  card: CardTemplate;
  ownedCard: OwnedCard;
}

export function RecordList({ card, ownedCard }: RecordListProps): ReactElement | null {
  const { t } = useLocalizer();
  const fields = getRecordFields(card).filter(({ id }) => id in ownedCard.records);
  if (fields.length === 0) return null;
  return (
    <View>
      <AppText role="heading" variant="label" color="textMuted" style={styles.heading}>
        {t('card.back.records')}
      </AppText>
      {fields.map((field) => (
        <RecordRow key={field.id} field={field} ownedCard={ownedCard} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.xs },
  record: { paddingVertical: 5, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { maxWidth: '42%', textAlign: 'right' },
});

import type { ReactElement } from 'react';

import type { SafetyTopic } from '@/domain/cards/cardTemplate';
import { useLocalizer } from '@/hooks/useLocalizer';

import { Notice } from './Notice';

/** Renders the safety line for `topic`, or nothing without one. */
export function SafetyNotice({ topic }: { topic: SafetyTopic | undefined }): ReactElement | null {
  const { t } = useLocalizer();
  if (!topic) return null;
  return <Notice tone="warning" icon="shield-checkmark" text={t(`common.safety.${topic}`)} />;
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { DetailScreen } from '@/components/DetailScreen';
import { NimboSpeech } from '@/components/NimboSpeech';
import { SafetyNotice } from '@/components/SafetyNotice';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { findExplainer } from '@/domain/explainers/explainerCatalogue';
import { EXPLAINER_CONTENT } from '@/domain/explainers/explainerContent';
import { useDisplay } from '@/hooks/useDisplay';
import { useIsAfterFirstFrame } from '@/hooks/useIsAfterFirstFrame';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';
import { useSettings } from '@/state/useSettings';
import { spacing } from '@/styles/tokens';

import { ActivityCard } from './ActivityCard';
import { DiagramView } from './DiagramView';
import { MissingExplainer } from './MissingExplainer';
import { ReadingsCard } from './ReadingsCard';
import { StepList } from './StepList';

export function ExplainerScreen({ navigation, route }: ScreenProps<'Explainer'>): ReactElement {
  const { t, formatContent } = useLocalizer();
  const { isLargeText } = useDisplay();
  const { kidsMode } = useSettings();
  const isAfterFirstFrame = useIsAfterFirstFrame();

  const explainer = findExplainer(route.params.explainerId);
  if (!explainer) {
    return (
      <MissingExplainer
        onOpenToday={() => navigation.popTo('Tabs', { screen: 'Today' })}
        onGoBack={navigation.goBack}
      />
    );
  }

  const content = EXPLAINER_CONTENT[explainer.id];
  const text = kidsMode ? content.kids : content.standard;
  const question = formatContent(text, 'title');
  // With large text, the question would fill the fixed title bar, so it scrolls with the content.
  return (
    <DetailScreen
      title={isLargeText ? t('explainer.title') : question}
      onDismiss={navigation.goBack}
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        {isLargeText && (
          <AppText role="heading" variant="heading" maxFontScale={1.7}>
            {question}
          </AppText>
        )}
        <NimboSpeech text={formatContent(text, 'intro')} outfit={explainer.outfit} />
        <DiagramView explainerId={explainer.id} description={formatContent(content, 'diagram')} />
        <StepList steps={text.steps.map((step) => formatContent(step, 'text'))} />
        {isAfterFirstFrame && (
          <>
            <ReadingsCard readingIds={explainer.readingIds} />
            <SafetyNotice topic={explainer.safetyTopic} />
            <ActivityCard text={formatContent(text, 'activity')} />
          </>
        )}
      </ScreenScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
});

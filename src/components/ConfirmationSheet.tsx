import { useState, type ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Sheet, useCloseSheet } from './Sheet';

interface Confirmation {
  question: string;
  message: string;
  confirmLabel: string;
}

interface ConfirmationSheetProps {
  title: string;
  first: Confirmation;
  second: Confirmation;
  onConfirm(): void;
  onClose(): void;
}

function ConfirmationSteps({ first, second, onConfirm }: ConfirmationSheetProps): ReactElement {
  const { t } = useLocalizer();
  const closeSheet = useCloseSheet();
  const [isSecondStep, setIsSecondStep] = useState(false);
  const { question, message, confirmLabel } = isSecondStep ? second : first;
  useAnnouncement(isSecondStep ? `${question} ${message}` : null);

  function confirmStep(): void {
    if (!isSecondStep) return setIsSecondStep(true);
    onConfirm();
    closeSheet();
  }

  const buttons = [
    <Button key="confirm" variant="danger" label={confirmLabel} onPress={confirmStep} />,
    <Button key="cancel" variant="secondary" label={t('common.cancel')} onPress={closeSheet} />,
  ];
  return (
    <EmptyState
      expression={isSecondStep ? 'worried' : 'curious'}
      badgeIcon={isSecondStep ? 'warning' : 'trash'}
      tone="danger"
      title={question}
      message={message}
    >
      {/* The buttons swap positions, so a double tap cannot confirm both steps. */}
      {isSecondStep ? buttons.reverse() : buttons}
    </EmptyState>
  );
}

/** Asks twice before a destructive action. */
export function ConfirmationSheet(props: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <ConfirmationSteps {...props} />
    </Sheet>
  );
}

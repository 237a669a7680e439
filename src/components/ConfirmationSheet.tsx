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

interface ConfirmationStepProps extends Confirmation {
  isSecondStep: boolean;
  onConfirm(): void;
}

function ConfirmationStep(props: ConfirmationStepProps): ReactElement {
  const { question, message, confirmLabel, isSecondStep, onConfirm } = props;
  const { t } = useLocalizer();
  const closeSheet = useCloseSheet();
  useAnnouncement(isSecondStep ? `${question} ${message}` : null);

  function confirmStep(): void {
    onConfirm();
    if (isSecondStep) closeSheet();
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
  const { title, first, second, onConfirm, onClose } = props;
  const [isSecondStep, setIsSecondStep] = useState(false);
  return (
    <Sheet title={title} onClose={onClose}>
      <ConfirmationStep
        {...(isSecondStep ? second : first)}
        isSecondStep={isSecondStep}
        onConfirm={isSecondStep ? onConfirm : () => setIsSecondStep(true)}
      />
    </Sheet>
  );
}

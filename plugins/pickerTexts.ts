import type { Language } from '@/domain/locale/locale';
import type { WidgetName } from '@/domain/widgets/widgetSnapshot';
import de from '@/translations/de/widgets.json';
import en from '@/translations/en/widgets.json';

type PickerTexts = Record<WidgetName, { name: string; description: string }>;

/** The texts of the system's widget picker. */
export const PICKER_TEXTS: Record<Language, PickerTexts> = { en: en.picker, de: de.picker };

export const PICKER_FIELDS = ['name', 'description'] as const;

export const LANGUAGES = Object.keys(PICKER_TEXTS) as Language[];

import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Language, LANGUAGES } from '../../storage/createSettingsStore';
import { Card } from '../../ui/Card';
import { ControlRow } from '../../ui/ControlRow';
import { PickerRow } from '../../ui/PickerRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SEPARATOR_INSET } from '../../ui/Separator';
import { useSettings } from './useSettings';

const THEMES = ['system', 'light', 'dark'] as const;

/** Each language is named in itself, so that its readers find it whatever the current language is. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  ja: '日本語',
  'zh-Hans': '简体中文',
  ru: 'Русский',
};

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation('settings');
  const [settings, updateSettings] = useSettings();
  return (
    <Card separatorInset={SEPARATOR_INSET.icon}>
      <ControlRow icon={SunMoon} label={t('theme.title')}>
        <SegmentedControl
          shouldFitContent
          label={t('theme.title')}
          options={THEMES.map((theme) => ({ value: theme, label: t(`theme.${theme}`) }))}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </ControlRow>
      <PickerRow
        icon={Languages}
        label={t('language.title')}
        options={[
          { value: 'system' as const, label: t('language.system') },
          ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
        ]}
        value={settings.language}
        onSelect={(language) => updateSettings({ language })}
      />
    </Card>
  );
}

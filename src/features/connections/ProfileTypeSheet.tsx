import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PROFILE_TYPES, type ProfileType } from '../../storage/Profile';
import { Card } from '../../ui/Card';
import { EngineTile } from '../../ui/EngineTile';
import { ListRow } from '../../ui/ListRow';
import { SEPARATOR_INSET } from '../../ui/Separator';
import { Sheet } from '../../ui/Sheet';
import { PROFILE_TYPE_NAMES } from './profiles/profileLabels';

interface ProfileTypeSheetProps {
  onSelect(type: ProfileType): void;
  onClose(): void;
}

export function ProfileTypeSheet({ onSelect, onClose }: ProfileTypeSheetProps): ReactNode {
  const { t } = useTranslation('connections');
  const subtitles: Partial<Record<ProfileType, string>> = {
    sqlite: t('typeDetails.sqlite'),
    ssh: t('typeDetails.ssh'),
  };

  return (
    <Sheet title={t('editor.type')} closeButton="cancel" onClose={onClose}>
      <Card separatorInset={SEPARATOR_INSET.tile}>
        {PROFILE_TYPES.map((type) => (
          <ListRow
            key={type}
            leading={<EngineTile engine={type} />}
            title={PROFILE_TYPE_NAMES[type]}
            titleVariant="bodyStrong"
            subtitle={subtitles[type]}
            hasChevron
            onPress={() => {
              onClose();
              onSelect(type);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';
import type { Tone } from './theme/colors';

const ENVIRONMENT_TONES = { production: 'danger', staging: 'warning', development: 'success' } satisfies Record<
  string,
  Tone
>;

interface EnvironmentBadgeProps {
  environment: keyof typeof ENVIRONMENT_TONES | null;
  isCompact?: boolean;
}

export function EnvironmentBadge({ environment, isCompact }: EnvironmentBadgeProps): ReactNode {
  const { t } = useTranslation();
  if (environment === null) return null;
  return <Badge label={t(`environment.${environment}`)} tone={ENVIRONMENT_TONES[environment]} isCompact={isCompact} />;
}

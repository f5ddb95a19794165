import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { useErrorText } from '../i18n/useErrorText';
import { Banner } from './Banner';

interface ErrorBannerProps extends Pick<ComponentProps<typeof Banner>, 'action' | 'style'> {
  error: unknown;
  /** Says what failed. Without it, the text of `error` is the title and `detail` follows. */
  title?: string;
  detail?: string | null;
}

export function ErrorBanner({ error, title, detail, ...bannerProps }: ErrorBannerProps): ReactNode {
  const errorText = useErrorText()(error);
  const texts =
    title === undefined ? { title: errorText, message: detail ?? undefined } : { title, message: errorText };
  return <Banner tone="danger" icon={CircleAlert} {...texts} {...bannerProps} />;
}

import Cloud from 'lucide-react-native/icons/cloud';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { AiProviderType } from '../../storage/createAiStores';
import type { IconComponent } from '../../ui/Icon';

export const PROVIDER_ICONS: Record<AiProviderType, IconComponent> = {
  ondevice: Smartphone,
  server: Server,
  cloud: Cloud,
};

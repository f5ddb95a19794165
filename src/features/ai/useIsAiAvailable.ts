import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';

/** False in the China mainland storefront, and until the storefront is known. */
export function useIsAiAvailable(): boolean {
  const { device } = useServices();
  const { data: isChinaMainland } = useQuery({
    queryKey: ['isChinaMainlandStorefront'],
    queryFn: () => device.isChinaMainlandStorefront(),
    gcTime: Infinity,
  });
  return isChinaMainland === false;
}

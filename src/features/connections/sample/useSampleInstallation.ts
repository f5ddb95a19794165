import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../StoresContext';
import { installSampleOnFirstLaunch } from './sampleDatabase';

export function useSampleInstallation(): UseQueryResult<null> {
  const { files } = useServices();
  const stores = useStores();
  return useQuery({
    queryKey: ['sampleInstallation'],
    queryFn: () => installSampleOnFirstLaunch({ files, stores }).then(() => null),
  });
}

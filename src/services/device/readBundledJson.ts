import { File, Paths } from 'expo-file-system';

export function readBundledJson(fileName: string): unknown {
  return JSON.parse(new File(Paths.bundle, fileName).textSync());
}

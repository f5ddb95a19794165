import licenses from '../../assets/licenses.json';
import de from '../../assets/translations/de.json';
import es from '../../assets/translations/es.json';
import fr from '../../assets/translations/fr.json';
import ja from '../../assets/translations/ja.json';
import ru from '../../assets/translations/ru.json';
import zhHans from '../../assets/translations/zh_hans.json';

const BUNDLED_FILES: Record<string, unknown> = {
  'de.json': de,
  'es.json': es,
  'fr.json': fr,
  'ja.json': ja,
  'licenses.json': licenses,
  'ru.json': ru,
  'zh_hans.json': zhHans,
};

export function readBundledJson(fileName: string): unknown {
  if (!(fileName in BUNDLED_FILES)) throw new Error(`fileName ${fileName} is not a bundled file`);
  return BUNDLED_FILES[fileName];
}

import { PASSWORD_MASK } from '../../sql/syntax/maskPasswords';

/** A string, which may lack its closing quote, or a bare word other than the flag of a projection. */
const VALUE = String.raw`(?:"(?:\\.|[^"\\])*"?|'(?:\\.|[^'\\])*'?|(?!(?:0|1|true|false|null)[\s,}])[^\s,{}[\]()]+)`;

const PASSWORD_FIELD_PATTERN = new RegExp(String.raw`((?:pwd|password)["']?\s*:\s*)${VALUE}`, 'gi');
const SASL_PAYLOAD_PATTERN = new RegExp(String.raw`((?:payload|base64)["']?\s*:\s*)${VALUE}`, 'g');
const SHELL_CALL_PATTERN = new RegExp(String.raw`(\.(?:auth|changeUserPassword)\(\s*["'][^,]*,\s*)${VALUE}`, 'g');
const URL_PASSWORD_PATTERN = /(mongodb(?:\+srv)?:\/\/[^\s:/@]*:)[^\s"]*@/g;

/** Also masks invalid JSON and shell syntax, because the history keeps refused text too. */
export function maskCommandPasswords(text: string): string {
  const replacement = `$1"${PASSWORD_MASK}"`;
  const maskedText = text
    .replace(URL_PASSWORD_PATTERN, `$1${PASSWORD_MASK}@`)
    .replace(PASSWORD_FIELD_PATTERN, replacement)
    .replace(SHELL_CALL_PATTERN, replacement);
  return /sasl(?:Start|Continue)/.test(text) ? maskedText.replace(SASL_PAYLOAD_PATTERN, replacement) : maskedText;
}

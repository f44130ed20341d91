import type { StreamParser } from '@codemirror/language';
import { c, cpp, csharp, dart, java, kotlin, scala } from '@codemirror/legacy-modes/mode/clike';
import { css, sCSS } from '@codemirror/legacy-modes/mode/css';
import { diff } from '@codemirror/legacy-modes/mode/diff';
import { dockerFile } from '@codemirror/legacy-modes/mode/dockerfile';
import { go } from '@codemirror/legacy-modes/mode/go';
import { javascript, json, typescript } from '@codemirror/legacy-modes/mode/javascript';
import { lua } from '@codemirror/legacy-modes/mode/lua';
import { python } from '@codemirror/legacy-modes/mode/python';
import { r } from '@codemirror/legacy-modes/mode/r';
import { ruby } from '@codemirror/legacy-modes/mode/ruby';
import { rust } from '@codemirror/legacy-modes/mode/rust';
import { shell } from '@codemirror/legacy-modes/mode/shell';
import { standardSQL } from '@codemirror/legacy-modes/mode/sql';
import { swift } from '@codemirror/legacy-modes/mode/swift';
import { toml } from '@codemirror/legacy-modes/mode/toml';
import { html, xml } from '@codemirror/legacy-modes/mode/xml';
import { yaml } from '@codemirror/legacy-modes/mode/yaml';

/** Each tokenizer with the names that select it after a code fence. */
export const CODE_LANGUAGES: [names: string[], tokenizer: StreamParser<unknown>][] = [
  [['c', 'h'], c],
  [['cpp', 'c++'], cpp],
  [['csharp', 'cs', 'c#'], csharp],
  [['css'], css],
  [['dart'], dart],
  [['diff', 'patch'], diff],
  [['dockerfile', 'docker'], dockerFile],
  [['go', 'golang'], go],
  [['html', 'vue'], html],
  [['java'], java],
  [['javascript', 'js', 'jsx', 'dataviewjs'], javascript],
  [['json', 'jsonc'], json],
  [['kotlin', 'kt'], kotlin],
  [['lua'], lua],
  [['python', 'py'], python],
  [['r'], r],
  [['ruby', 'rb'], ruby],
  [['rust', 'rs'], rust],
  [['scala'], scala],
  [['scss'], sCSS],
  [['shell', 'sh', 'bash', 'zsh'], shell],
  [['sql'], standardSQL],
  [['swift'], swift],
  [['toml', 'ini'], toml],
  [['typescript', 'ts', 'tsx'], typescript],
  [['xml', 'svg'], xml],
  [['yaml', 'yml', 'base'], yaml],
];

import type { en } from './en';
import { advice } from './ja/advice';
import { common } from './ja/common';
import { data } from './ja/data';
import { day } from './ja/day';
import { generation } from './ja/generation';
import { files } from './ja/files';
import { members } from './ja/members';
import { overview } from './ja/overview';
import { roster } from './ja/roster';
import { setup } from './ja/setup';
import { share } from './ja/share';
import { statistics } from './ja/statistics';
import { table } from './ja/table';
import { tableList } from './ja/table-list';

export const ja: typeof en = {
  advice,
  common,
  data,
  day,
  generation,
  files,
  members,
  overview,
  roster,
  setup,
  share,
  statistics,
  table,
  tableList,
};

import type { en } from './en';
import { advice } from './ja/advice';
import { common } from './ja/common';
import { crash } from './ja/crash';
import { day } from './ja/day';
import { files } from './ja/files';
import { generation } from './ja/generation';
import { members } from './ja/members';
import { overview } from './ja/overview';
import { roster } from './ja/roster';
import { settings } from './ja/settings';
import { setup } from './ja/setup';
import { share } from './ja/share';
import { statistics } from './ja/statistics';
import { storage } from './ja/storage';
import { table } from './ja/table';
import { tableList } from './ja/table-list';

export const ja: typeof en = {
  advice,
  common,
  crash,
  day,
  files,
  generation,
  members,
  overview,
  roster,
  settings,
  setup,
  share,
  statistics,
  storage,
  table,
  tableList,
};

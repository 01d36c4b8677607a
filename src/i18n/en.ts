import { advice } from './en/advice';
import { common } from './en/common';
import { crash } from './en/crash';
import { day } from './en/day';
import { files } from './en/files';
import { generation } from './en/generation';
import { members } from './en/members';
import { overview } from './en/overview';
import { roster } from './en/roster';
import { settings } from './en/settings';
import { setup } from './en/setup';
import { share } from './en/share';
import { statistics } from './en/statistics';
import { storage } from './en/storage';
import { table } from './en/table';
import { tableList } from './en/table-list';

export const en = {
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

import { advice } from './en/advice';
import { common } from './en/common';
import { data } from './en/data';
import { day } from './en/day';
import { generation } from './en/generation';
import { files } from './en/files';
import { members } from './en/members';
import { overview } from './en/overview';
import { roster } from './en/roster';
import { setup } from './en/setup';
import { share } from './en/share';
import { statistics } from './en/statistics';
import { table } from './en/table';
import { tableList } from './en/table-list';

export const en = {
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

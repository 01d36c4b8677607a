import { router } from 'expo-router';
import { useState } from 'react';
import type { RotationTable } from '../../domain/table';
import { Row } from '../../ui/layout';
import { Menu, type MenuItem } from '../../ui/menu';
import { ToolButton } from '../../ui/tool-button';
import { useStrings } from '../../ui/use-strings';
import { useTableSharing } from '../files/use-table-sharing';
import { SearchProgress } from '../generation/search-progress';
import { useRegenerate } from '../generation/use-regenerate';

/** `turn` is the one in view: editing and re-planning start there. */
export function TableActions({ table, turn }: { table: RotationTable; turn: number }) {
  const t = useStrings();
  const words = t.table.actions;
  const [menuOpen, setMenuOpen] = useState(false);
  const { regenerate, search } = useRegenerate(table);
  const { sharePdf } = useTableSharing(table);

  function opens(screen: string, params?: { turn: number }) {
    return () =>
      router.navigate({ pathname: `/tables/[id]/${screen}`, params: { id: table.id, ...params } });
  }

  const more: MenuItem[] = [
    { icon: 'overview', title: t.overview.title, onPress: opens('overview') },
    { icon: 'statistics', title: t.statistics.title, onPress: opens('statistics') },
    { icon: 'member', title: t.statistics.placement, onPress: opens('placement') },
    { icon: 'left', title: t.day.left.title, onPress: opens('left', { turn }) },
    { icon: 'arrived', title: t.day.arrived.title, onPress: opens('arrived', { turn }) },
    { icon: 'rules', title: t.setup.titleAndRules, onPress: opens('rules') },
    { icon: 'regenerate', title: t.generation.regenerate, onPress: regenerate },
  ];

  return (
    <>
      <SearchProgress search={search} />
      <Row gap="xs">
        <ToolButton icon="edit" label={words.edit} onPress={opens('edit', { turn })} />
        <ToolButton icon="share" label={words.share} onPress={opens('share')} />
        <ToolButton
          icon="print"
          label={words.pdf}
          spokenLabel={words.exportPdf}
          onPress={() => sharePdf({ findYourName: false })}
        />
        <ToolButton icon="now" label={words.now} spokenLabel={t.day.title} onPress={opens('now')} />
        <ToolButton icon="more" label={t.common.more} onPress={() => setMenuOpen(true)} />
      </Row>
      {menuOpen && <Menu title={table.title} items={more} onClose={() => setMenuOpen(false)} />}
    </>
  );
}

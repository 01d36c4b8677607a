import { router } from 'expo-router';
import { useState } from 'react';
import type { Roster } from '../../formats/roster/read-roster';
import { useLeaveGuard } from '../../ui/use-leave-guard';
import { ListSource } from './list-source';
import { Preview } from './preview';

export function AddManyScreen() {
  const [text, setText] = useState('');
  const [roster, setRoster] = useState<Roster | null>(null);
  const allowLeaving = useLeaveGuard(roster !== null || text.trim() !== '');

  function leave() {
    allowLeaving();
    router.dismissTo('/members');
  }

  return roster ? (
    <Preview roster={roster} onStartOver={() => setRoster(null)} onDone={leave} />
  ) : (
    <ListSource text={text} onChangeText={setText} onRead={setRoster} />
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { BORDER, RADIUS, SPACE } from './theme';
import { useAnnouncement } from './use-announcement';
import { useTheme } from './use-theme';

const TONES = {
  info: { ink: 'accent', fill: 'surface', edge: 'line' },
  success: { ink: 'accent', fill: 'surface', edge: 'accent' },
  problem: { ink: 'problem', fill: 'problemSoft', edge: 'problemSoft' },
} as const;

type Props = {
  tone: keyof typeof TONES;
  title: string;
  message?: string;
  /** What to do about it: usually buttons. */
  children?: ReactNode;
};

/** A message in the page. Screen readers announce a problem when it appears. */
export function Notice({ tone, title, message, children }: Props) {
  const { colors } = useTheme();
  const { ink, fill, edge } = TONES[tone];
  useAnnouncement(tone === 'problem' ? [title, message].filter(Boolean).join('\n') : undefined);

  return (
    <Column style={[styles.notice, { backgroundColor: colors[fill], borderColor: colors[edge] }]}>
      <Row style={styles.words}>
        <Icon name={tone} color={ink} />
        <Column gap="xxs" fills>
          <Text variant="label" color={ink}>
            {title}
          </Text>
          {message ? <Text variant="detail">{message}</Text> : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.m, borderRadius: RADIUS.card, borderWidth: BORDER.thin },
  words: { alignItems: 'flex-start' },
});

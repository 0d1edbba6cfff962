import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { walkable } from './walkable';

/** The key of the row whose screen stands beside the list. */
export const OpenedRowContext = createContext<string | undefined>(undefined);

/** A list's row, which the arrow keys reach, and which is marked while it is open beside the list. */
export function ListRow({ rowKey, children }: { rowKey: string; children: ReactNode }) {
  const styles = useStyles();
  const opened = useContext(OpenedRowContext) === rowKey;
  return (
    <View {...walkable(opened)} style={styles.row}>
      {children}
      {opened && <View style={[StyleSheet.absoluteFill, styles.ring]} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { marginBottom: SPACE.md },
  ring: { pointerEvents: 'none', borderRadius: RADIUS.lg, borderWidth: 2, borderColor: colors.action },
}));

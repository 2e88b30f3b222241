import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { SIZES, SPACING } from '../../constants/dimensions';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { OutlineLine } from '../../models/Dictionary';
import { ReferenceTags } from './ReferenceTags';

const COLLAPSED_REF_COUNT = 8;

interface OutlineRowProps {
  line: OutlineLine;
  isExpanded: boolean;
  onExpand(): void;
}

export function OutlineRow({ line, isExpanded, onExpand }: OutlineRowProps): ReactElement {
  const styles = useStyles();
  const visibleRefs = isExpanded ? line.refs : line.refs.slice(0, COLLAPSED_REF_COUNT);
  const hiddenCount = line.refs.length - visibleRefs.length;
  return (
    <Stack gap="none" style={[styles.row, line.isNested && styles.nested]}>
      {line.text !== '' && <AppText variant={line.isNested ? 'body' : 'bodyMedium'}>{line.text}</AppText>}
      {line.refs.length > 0 && (
        <ReferenceTags refs={visibleRefs}>
          {hiddenCount > 0 && <Tag icon="plus" label={`${hiddenCount} more`} onPress={onExpand} />}
        </ReferenceTags>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.xs },
  nested: { paddingLeft: SPACING.md, borderLeftWidth: SIZES.accentBar, borderLeftColor: colors.border },
}));

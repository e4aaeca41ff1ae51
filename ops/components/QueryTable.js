import { View } from 'react-native';
import { TextButton } from '../../src/components/Button.js';
import { EmptyState } from '../../src/components/EmptyState.js';
import { Column, Row } from '../../src/components/Layout.js';
import { QueryView } from '../../src/components/QueryView.js';
import { Text } from '../../src/components/Text.js';
import { createThemedStyles } from '../../src/theme/theme.js';

function TableRow({ columns, cellRole, renderCell }) {
  const styles = useStyles();
  return (
    <Row role="row" gap={16} style={styles.row}>
      {columns.map((column) => (
        <View
          key={column.title}
          role={cellRole}
          style={[
            styles.cell,
            column.isRightAligned && styles.rightAlignedCell,
            column.width ? { width: column.width } : { flex: column.flex ?? 1 },
          ]}
        >
          {renderCell(column)}
        </View>
      ))}
    </Row>
  );
}

function renderTitle({ title }) {
  return (
    <Text variant="label" color="secondary">
      {title}
    </Text>
  );
}

/**
 * A table over an infinite query. Each of `columns` is { title, render(item), flex?, width?,
 * isRightAligned? }, and `emptyState` is the props of an EmptyState.
 */
export function QueryTable({ label, query, columns, emptyState }) {
  function renderTable({ pages }) {
    const items = pages.flatMap((page) => page.items);
    if (items.length === 0) return <EmptyState {...emptyState} />;
    return (
      <Column>
        <View role="table" aria-label={label}>
          <TableRow columns={columns} cellRole="columnheader" renderCell={renderTitle} />
          {items.map((item) => (
            <TableRow
              key={item.id}
              columns={columns}
              cellRole="cell"
              renderCell={(column) => column.render(item)}
            />
          ))}
        </View>
        {query.hasNextPage && (
          <TextButton
            label="Show more"
            align="center"
            disabled={query.isFetching}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </Column>
    );
  }

  return <QueryView query={query}>{renderTable}</QueryView>;
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: 10, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  rightAlignedCell: { justifyContent: 'flex-end' },
}));

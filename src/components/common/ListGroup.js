import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';
import { Footnote } from './Footnote';
import { Section } from './Section';

/** A card of `ListRow`s with dividers. A child that renders nothing must be left out by the caller. */
export function ListGroup({ title, footnote, children, style }) {
  return (
    <Section title={title} style={style}>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && <Footnote>{footnote}</Footnote>}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});

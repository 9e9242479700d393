import { Text } from '../../components';

/** Sentences as one paragraph, skipping any that is absent. Words between ** are bold. */
export function Sentences({ sentences, ...props }) {
  const pieces = sentences.filter(Boolean).join(' ').split('**');
  return (
    <Text {...props}>
      {pieces.map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <Text key={index} variant="strong">
            {piece}
          </Text>
        ),
      )}
    </Text>
  );
}

export const Footnote = (props) => <Text variant="small" color="quiet" {...props} />;

import { useTranslation } from 'react-i18next';

import { Text } from '../../components';
import { joinSentences } from '../../i18n';

/** Whole sentences, skipping any that is absent. Words between ** are bold. */
export function Paragraph({ sentences, ...props }) {
  const { t } = useTranslation();
  const pieces = joinSentences(t, sentences).split('**');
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

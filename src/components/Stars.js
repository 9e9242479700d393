import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { Inline } from './Stack';

/** Three stars, of which `earned` are filled. */
export function Stars({ earned, size = 20, style, ...props }) {
  const { t } = useTranslation();
  const label = t('stars.label', { count: earned });
  return (
    <Inline accessible role="img" aria-label={label} style={[{ gap: 0 }, style]} {...props}>
      {[1, 2, 3].map((star) => (
        <Icon
          key={star}
          name={star <= earned ? 'star' : 'star-outline'}
          color={star <= earned ? 'award' : 'quiet'}
          size={size}
        />
      ))}
    </Inline>
  );
}

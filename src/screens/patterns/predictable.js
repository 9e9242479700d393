import { zonesOf } from '../../coach';

export default {
  names: (_t, direction) => ({ context: direction }),
  picture: (direction) => ({ zones: zonesOf(direction) }),
  isCheckedFreely: true,
};

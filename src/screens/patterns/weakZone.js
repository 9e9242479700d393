import { lostTo } from '../../coach';

export const namesOfZone = (t, zone) => ({
  zone,
  place: t(`zone.place.${zone}`),
  name: t(`zone.name.${zone}`),
});

export default {
  names: namesOfZone,
  picture: (zone) => ({ zones: [zone] }),
  diagnosis: ({ count }, say) => lostTo(count) === 'saves' && say('saves'),
  isCheckedFreely: false,
};

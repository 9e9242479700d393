export default {
  picture: () => ({ icon: 'timer-outline' }),
  isCheckedFreely: true,
};

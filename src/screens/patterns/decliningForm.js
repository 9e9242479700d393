export default {
  picture: () => ({ icon: 'trending-down' }),
  isCheckedFreely: true,
};

const icons = require('../assets/fonts/icons.json');
const { usedIcons } = require('./support/icon-names');

test('the icon font has every icon that the app names; `npm run fonts` makes it afresh', () => {
  expect(icons).toMatchObject(usedIcons());
});

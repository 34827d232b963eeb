const { runInNewContext } = require('node:vm');
const { halveBundle } = require('./halve-bundle');

test('the halves define every module once, before the entry runs', () => {
  const modules = [0, 1, 2, 3, 4, 5].map((id) => `__d(function(){return "\\n__d("},${id},[]);`);
  const runtime = 'var ids=[],atStart;function __d(_,id){ids.push(id)}';
  const halves = halveBundle([runtime, ...modules, 'atStart=ids.join();'].join('\n'));
  const page = {};
  runInNewContext(halves[0], page);
  expect(page.ids).toHaveLength(3);
  runInNewContext(halves[1], page);
  expect(page.atStart).toBe('0,1,2,3,4,5');
});

test('a bundle in another form is refused', () => {
  expect(() => halveBundle('export default 1;')).toThrow('no module');
});

import { analyzeWorklets } from '../checkWorklets';

const { workletCount, invalidCalls } = analyzeWorklets([`${__dirname}/fixtures/workletCalls.ts`]);
const reportedNames = invalidCalls.map((call) => call.split(' ').pop());

it('counts a marked worklet and the callbacks that the plugin converts', () => {
  expect(workletCount).toBe(3);
});

it.each(['plainFunction', 'plainProp', 'mappedFunction'])('reports a call of %s', (name) => {
  expect(reportedNames).toContain(name);
});

it.each(['markedWorklet', 'workletProp', 'javaScriptFunction', 'Math.round'])(
  'accepts a call of %s',
  (name) => {
    expect(reportedNames).not.toContain(name);
  },
);

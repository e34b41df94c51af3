import {liveResultsReducer, resultsReceived} from '../../src/redux/slices/liveResultsSlice.js';

it('holds the newest 200 results and counts all of them', () => {
  const actions = Array.from({length: 500}, (_, index) =>
    resultsReceived([{seq: index + 1, status: 'OK'}]),
  );

  const {results, okCount} = actions.reduce(liveResultsReducer, undefined);

  expect({okCount, resultCount: results.length, newestSeq: results[0].seq}).toEqual({
    okCount: 500,
    resultCount: 200,
    newestSeq: 500,
  });
});

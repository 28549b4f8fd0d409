import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ItemList } from '../../src/components/ItemList';

function createList(ids, propOverrides) {
  return (
    <ItemList
      initialItemCount={2}
      data={ids.map((id) => ({ id }))}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      ListEmptyComponent={<Text>empty</Text>}
      ListFooterComponent={<Text>footer</Text>}
      {...propOverrides}
    />
  );
}

const getTexts = () => screen.getAllByText(/./).map((element) => element.props.children);
const waitForNextFrame = () => act(() => jest.advanceTimersByTimeAsync(20));

test('the first paint of a long list has only its initial items', () => {
  render(createList(['a', 'b', 'c', 'd']));

  expect(getTexts()).toEqual(['a', 'b']);
});

test('the other items and the footer follow in the next frame', async () => {
  render(createList(['a', 'b', 'c', 'd']));
  await waitForNextFrame();

  expect(getTexts()).toEqual(['a', 'b', 'c', 'd', 'footer']);
});

test('the first paint of a short list is complete', () => {
  render(createList(['a', 'b']));

  expect(getTexts()).toEqual(['a', 'b', 'footer']);
});

test('a list without an initialItemCount shows each item once', async () => {
  render(createList(['a', 'b'], { initialItemCount: undefined }));
  await waitForNextFrame();

  expect(getTexts()).toEqual(['a', 'b', 'footer']);
});

test('a list without items shows its empty state', () => {
  render(createList([]));

  expect(getTexts()).toEqual(['empty', 'footer']);
});

test('an item that an insertion moves past the initial items is shown once', async () => {
  render(createList(['b', 'c']));
  screen.rerender(createList(['a', 'b', 'c']));
  await waitForNextFrame();

  expect(getTexts()).toEqual(['a', 'b', 'c', 'footer']);
});

test('a list that shrinks to its initial items drops its virtualized rows', async () => {
  render(createList(['a', 'b', 'c']));
  await waitForNextFrame();
  screen.rerender(createList(['b', 'c']));
  await waitForNextFrame();

  expect(getTexts()).toEqual(['b', 'c', 'footer']);
});

import { render } from '@testing-library/react-native';
import { FlatList, Pressable, ScrollView, Text, View } from 'react-native';
import { findNativeFaults } from '../../../test/findNativeFaults';

const BOLD_STYLE = { fontWeight: 'bold' };

it.each([
  ['text outside', <View>{0}</View>],
  [
    'virtualized list',
    <ScrollView>
      <FlatList data={[]} renderItem={() => null} />
    </ScrollView>,
  ],
  ['fontWeight', <Text style={BOLD_STYLE}>Price</Text>],
  [
    'control inside',
    <View accessible>
      <Pressable />
    </View>,
  ],
  ['slider', <View role="slider" />],
])('reports the fault "%s"', (description, element) => {
  render(element);
  expect(findNativeFaults()).toEqual([expect.stringContaining(description)]);
});

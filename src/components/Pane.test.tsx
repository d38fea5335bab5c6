import {renderHook} from '@testing-library/react-native';

import {Pane} from './Pane';
import {SideInsetsContext, useEdgeToEdgeStyle} from './SideInsetsContext';

test.each([
  {side: 'left', expected: {paddingLeft: 47, paddingRight: 0}},
  {side: 'right', expected: {paddingLeft: 0, paddingRight: 24}},
  {side: 'both', expected: {paddingLeft: 47, paddingRight: 24}},
] as const)('a bar covers only the insets that side=$side touches', ({side, expected}) => {
  const {result} = renderHook(useEdgeToEdgeStyle, {
    wrapper: ({children}) => (
      <SideInsetsContext value={{left: 47, right: 24}}>
        <Pane side={side} className="flex-1">
          {children}
        </Pane>
      </SideInsetsContext>
    ),
  });

  expect(result.current).toMatchObject(expected);
});

import { createContext, type ComponentType, type Ref } from 'react';
import {
  Text,
  TextInput,
  View,
  type TextInputProps,
  type TextProps,
  type ViewProps,
} from 'react-native';

/** The components through which the platform applies font scaling and the `direction` style. */
export interface HostComponents {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  View: ComponentType<ViewProps>;
}

/** An entry point provides other components when its renderer lacks those features. */
export const HostComponentsContext = createContext<HostComponents>({ Text, TextInput, View });

import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const NATIVE_STYLES = require('react-native/Libraries/Components/View/ReactNativeStyleAttributes').default;
const TEXT_HOLDERS = ['Text', 'TextInput'];
const CSS_UNITS = /^-?[\d.]+(px|r?em|v[wh])$|^calc\(/;

const isHost = (node: ReactTestInstance) => typeof node.type === 'string';

function hostOf(node: ReactTestInstance): ReactTestInstance {
  return isHost(node) || !node.parent ? node : hostOf(node.parent);
}

function problemsOf(node: ReactTestInstance) {
  const problems = [];
  const bareText = node.children.filter((child) => typeof child === 'string');
  if (bareText.length > 0 && !TEXT_HOLDERS.includes(String(hostOf(node).type)))
    problems.push(`"${bareText}" is outside any Text`);
  if (String(node.type) !== 'View' && !TEXT_HOLDERS.includes(String(node.type))) return problems;
  for (const [name, value] of Object.entries(StyleSheet.flatten(node.props.style) ?? {})) {
    if (!(name in NATIVE_STYLES) || CSS_UNITS.test(String(value)))
      problems.push(`${name}: ${value} is only for browsers`);
  }
  return problems;
}

/** What a browser lets through and a phone rejects, in everything that is mounted. */
export const nativeProblems = () => screen.UNSAFE_root.findAll(() => true).flatMap(problemsOf);

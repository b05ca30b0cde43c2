import { CONFORMANCE_CASES } from '../../../../tests/conformance';
import { conformingEngine } from './testing/conformingEngine';

test.each(Object.keys(CONFORMANCE_CASES))('%s', (name) => CONFORMANCE_CASES[name](conformingEngine()));

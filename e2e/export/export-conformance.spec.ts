import { CONFORMANCE_CASES } from '../../tests/conformance';
import { test } from '../support/media';

for (const [name, check] of Object.entries(CONFORMANCE_CASES)) test(name, ({ media }) => check(media));

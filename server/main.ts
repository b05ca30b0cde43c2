import { readConfig } from './config';
import { runCommand } from './errors';
import { serve } from './serve';

runCommand(() => serve(readConfig(process.env)));

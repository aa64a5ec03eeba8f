import { typedIn } from '../cli/conventions';
import { scoreCommand } from './command';

void scoreCommand(typedIn()).parseAsync();

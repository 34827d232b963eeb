// Writes the stored form of the photo that it is given. See `encodeApart` for why it is a process.
import { encodeAfresh } from './decode.js';

process.stdout.write(await encodeAfresh(process.argv[2]));

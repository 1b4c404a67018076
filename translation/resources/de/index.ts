export {auth} from './auth';
export {common} from './common';
export {errors} from './errors';
export {projects} from './projects';
export {welds} from './welds';
export {sync} from './sync';
export {map} from './map';

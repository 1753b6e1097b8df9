// The bundled packs. Nothing here may import the builder: this goes to the phone.

export { shelf } from './shelf';

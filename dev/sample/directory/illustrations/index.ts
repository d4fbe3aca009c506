import sharp from 'sharp';
import {
  drawCottages,
  drawHouse,
  drawMosque,
  drawMultistoreyBuilding,
  drawShop,
  EMBLEMS,
} from './buildings';
import {
  drawBedroom,
  drawLivingRoom,
  drawParlour,
  drawStage,
  drawTwinRoom,
} from './interiors';
import {
  drawDomedMosque,
  drawManor,
  drawMemorial,
  drawRiverbank,
  drawSculpture,
  drawSpires,
} from './landmarks';
import { drawLand, drawRiver } from './scenery';
import { RED, WHITE } from './shapes';
import {
  drawBiryani,
  drawCamera,
  drawCoffee,
  drawHilsa,
  drawLaptop,
  drawSweets,
} from './tabletops';
import { drawAmbulance, drawCar, drawMicrobus, drawTruck } from './vehicles';

const ILLUSTRATIONS = {
  ambulance: drawAmbulance(),
  apartment: drawMultistoreyBuilding('#FFE8D1', '#C2502E', EMBLEMS.home),
  bedroom: drawBedroom(),
  biryani: drawBiryani(),
  camera: drawCamera(),
  car: drawCar('#2563EB'),
  clinic: drawMultistoreyBuilding('#F0FDF4', '#0F8A6B', EMBLEMS.cross),
  coffee: drawCoffee(),
  cottage: drawCottages(),
  grocery: drawShop('#C2502E', EMBLEMS.basket),
  hilsa: drawHilsa(),
  holudStage: drawStage('#166534', '#F59E0B'),
  hospital: drawMultistoreyBuilding(WHITE, RED, EMBLEMS.cross),
  hotel: drawMultistoreyBuilding('#FFF3D6', '#0369A1', EMBLEMS.bed),
  house: drawHouse(),
  land: drawLand(),
  laptop: drawLaptop(),
  livingRoom: drawLivingRoom(),
  domedMosque: drawDomedMosque(),
  manor: drawManor(),
  memorial: drawMemorial(),
  riverbank: drawRiverbank(),
  sculpture: drawSculpture(),
  spires: drawSpires(),
  microbus: drawMicrobus(),
  mosque: drawMosque(),
  parlour: drawParlour(),
  pharmacy: drawShop('#0F8A6B', EMBLEMS.cross),
  redCar: drawCar(RED),
  river: drawRiver(),
  sweets: drawSweets(),
  truck: drawTruck(),
  twinRoom: drawTwinRoom(),
  weddingStage: drawStage('#9F1239', '#F9A8C4'),
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

/** Rasterises an illustration to PNG, since `storePhoto` rejects SVG. */
export function renderIllustration(name: IllustrationName): Promise<Buffer> {
  return sharp(Buffer.from(ILLUSTRATIONS[name]))
    .png({ compressionLevel: 1 })
    .toBuffer();
}

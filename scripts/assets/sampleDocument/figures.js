// Each figure fills a panel of 396 by 200 points.
import { COLORS } from './pagePainter';

/** [first wavelength in nanometres, last wavelength, colour] */
const SPECTRUM_BANDS = [
  [400, 425, '#7C5CE0'],
  [425, 480, '#3B82F6'],
  [480, 505, '#22B8CF'],
  [505, 570, '#34B563'],
  [570, 590, '#F5D13B'],
  [590, 625, '#F59E3B'],
  [625, 700, '#EF5350'],
];

/** A sketch of chlorophyll a: [wavelength, relative height, width] per peak. */
const ABSORPTION_PEAKS = [
  [430, 0.8, 13],
  [408, 0.55, 17],
  [615, 0.12, 24],
  [662, 0.75, 13],
];

function getSpectrumX(wavelength) {
  return 33 + (wavelength - 400) * 1.1;
}

function getCurvePoints(firstWavelength, lastWavelength) {
  const length = lastWavelength - firstWavelength + 1;
  return Array.from({ length }, (_, index) => {
    const wavelength = firstWavelength + index;
    const absorption = ABSORPTION_PEAKS.reduce(
      (sum, [center, height, width]) =>
        sum + height * Math.exp(-(((wavelength - center) / width) ** 2)),
      0.03,
    );
    return `${getSpectrumX(wavelength)} ${154 - 128 * absorption}`;
  }).join(' L ');
}

function drawAbsorption({ drawPath, drawLabel, drawArrow }) {
  for (const [first, last, fill] of SPECTRUM_BANDS) {
    const [left, right] = [first, last].map(getSpectrumX);
    drawPath(`M ${left} 154 L ${getCurvePoints(first, last)} V 154 Z`, {
      fill,
      opacity: 0.45,
    });
    drawPath(`M ${left} 158 H ${right} v 8 H ${left} Z`, { fill });
  }
  drawPath(`M ${getCurvePoints(400, 700)}`, { stroke: COLORS.green });
  for (const wavelength of [400, 500, 600, 700]) {
    drawLabel(`${wavelength} nm`, getSpectrumX(wavelength), 183);
  }
  drawLabel('Green is absorbed least', 186, 92, COLORS.green);
  drawArrow([186, 102], [186, 140], COLORS.green);
}

function drawElectronChain({ drawPath, drawEllipse, drawLabel, drawArrow }) {
  drawPath('M 0 82 H 396 v 40 H 0 Z', { fill: COLORS.lightGreen });
  [
    ['Photosystem II', 56, 39],
    ['Pump', 148, 25],
    ['Photosystem I', 240, 39],
    ['ATP synthase', 346, 38],
  ].forEach(([name, x, radiusX]) => {
    drawEllipse(x, 102, radiusX, 31, { fill: COLORS.green });
    drawLabel(name, x, 105, COLORS.white);
  });
  for (const x of [40, 214]) {
    drawLabel('Light', x, 30, COLORS.amber);
    drawArrow([x, 38], [x + 10, 66], COLORS.amber);
  }
  drawLabel('Water', 56, 181, COLORS.text);
  drawArrow([56, 168], [56, 139], COLORS.text);
  drawArrow([99, 102], [119, 102], COLORS.text);
  drawArrow([177, 102], [197, 102], COLORS.text);
  drawArrow([258, 68], [272, 38], COLORS.text);
  drawLabel('NADPH', 276, 30, COLORS.text);
  drawArrow([346, 66], [346, 38], COLORS.blue);
  drawLabel('ATP', 346, 30, COLORS.blue);
  drawPath('M 148 139 q 0 26 26 26 H 326 q 20 0 20 -20', {
    stroke: COLORS.blue,
  });
  drawArrow([346, 145], [346, 138], COLORS.blue);
  drawLabel('Protons', 247, 181, COLORS.blue);
}

function getCyclePoint(degrees) {
  const radians = (degrees * Math.PI) / 180;
  return [198 + 70 * Math.sin(radians), 108 - 70 * Math.cos(radians)];
}

function drawCalvinCycle({ drawPath, drawEllipse, drawLabel, drawArrow }) {
  drawEllipse(198, 108, 70, 70, { stroke: COLORS.lightGreen, strokeWidth: 14 });
  ['Fixation', 'Reduction', 'Regeneration'].forEach((name, index) => {
    const degrees = 120 * index;
    const [x, y] = getCyclePoint(degrees);
    drawPath(`M ${x - 27} ${y} h 54`, {
      stroke: COLORS.green,
      strokeWidth: 26,
    });
    drawLabel(name, x, y + 3, COLORS.white);
    drawArrow(
      getCyclePoint(degrees + 54),
      getCyclePoint(degrees + 66),
      COLORS.green,
    );
  });
  drawLabel('Carbon dioxide', 62, 41, COLORS.text);
  drawArrow([102, 38], [150, 38], COLORS.text);
  drawLabel('ATP and NADPH', 336, 84, COLORS.blue);
  drawArrow([322, 92], [290, 124], COLORS.blue);
  drawArrow([298, 158], [324, 172], COLORS.amber);
  drawLabel('Sugar', 344, 180, COLORS.amber);
}

function drawStomata({ drawPath, drawEllipse, drawLabel }) {
  [
    ['Open', 116, 15],
    ['Closed', 280, 1],
  ].forEach(([name, x, poreRadius]) => {
    drawEllipse(x, 90, poreRadius + 38, 64, {
      fill: COLORS.lightGreen,
      stroke: COLORS.green,
    });
    drawPath(`M ${x} 26 V 154`, { stroke: COLORS.green });
    drawEllipse(x, 90, poreRadius, 36, {
      fill: COLORS.white,
      stroke: COLORS.green,
      strokeWidth: 3,
    });
    for (const degrees of [35, 72, 108, 145, 215, 252, 288, 325]) {
      const radians = (degrees * Math.PI) / 180;
      const chloroplastX = x + (poreRadius + 21) * Math.sin(radians);
      drawEllipse(chloroplastX, 90 + 48 * Math.cos(radians), 4, 5.5, {
        fill: COLORS.green,
      });
    }
    drawLabel(name, x, 179);
  });
}

export const FIGURE_PAINTERS = {
  absorption: drawAbsorption,
  electronChain: drawElectronChain,
  calvinCycle: drawCalvinCycle,
  stomata: drawStomata,
};

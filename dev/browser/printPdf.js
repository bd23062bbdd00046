const { text } = require('node:stream/consumers');
const { chromium } = require('@playwright/test');
const which = require('which');

async function convertHtmlToPdf(html) {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });
  try {
    const page = await browser.newPage({ offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}

/** Middleware that stands in for the phone's printing web view: HTML in, PDF out. */
function printPdf(request, response, next) {
  text(request)
    .then(convertHtmlToPdf)
    .then(pdf => response.setHeader('Content-Type', 'application/pdf').end(pdf))
    .catch(next);
}

module.exports = { printPdf };

# This file has never been built. The package that it installs is the one that `npm pack` makes.
FROM node:24-slim AS package
WORKDIR /source
COPY package.json package-lock.json .npmrc ./
COPY packages/core/package.json packages/core/
COPY apps/server/package.json apps/server/
COPY apps/phone/package.json apps/phone/
RUN npm ci --ignore-scripts
COPY . .
RUN mkdir /package && npm pack --pack-destination /package

FROM node:24-slim
RUN --mount=from=package,source=/package,target=/package \
    npm install --global /package/pumpfoil-*.tgz && npm cache clean --force
RUN install -d -o node -g node -m 700 /data
ENV PUMPFOIL_DATA=/data PUMPFOIL_HOST=0.0.0.0
USER node
VOLUME /data
EXPOSE 8470
CMD ["pumpfoil", "serve"]

# PostgreSQL, an API and a worker. This file has never been run.
#
# Put POSTGRES_PASSWORD, PUMPFOIL_TOKEN_SECRET and PUMPFOIL_STAFF_SECRET into .env, each from `openssl rand -hex 32`,
# with any other settings. Then:
#   docker compose up --build --detach
#   docker compose exec api pumpfoil link NAME

x-pumpfoil: &pumpfoil
  build: .
  init: true
  restart: unless-stopped
  # Requests get 10 s to finish, and then jobs get 20 s.
  stop_grace_period: 35s
  env_file: .env
  environment:
    DATABASE_URL: postgres://pumpfoil:${POSTGRES_PASSWORD:?set it in .env}@postgres/pumpfoil
    PUMPFOIL_TOKEN_SECRET: ${PUMPFOIL_TOKEN_SECRET:?set it in .env}
    PUMPFOIL_STAFF_SECRET: ${PUMPFOIL_STAFF_SECRET:?set it in .env}
  depends_on:
    postgres:
      condition: service_healthy

services:
  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: pumpfoil
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the image's first set-up runs a temporary server on the socket alone.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=pumpfoil]
      interval: 2s
      retries: 30

  api:
    <<: *pumpfoil
    command: [pumpfoil, serve, --role, api]
    ports:
      # Loopback only. Put a proxy with TLS in front, and set PUMPFOIL_PUBLIC_URL and PUMPFOIL_TRUST_PROXY.
      - 127.0.0.1:8470:8470
    healthcheck:
      test: [CMD, node, --eval, "fetch('http://127.0.0.1:8470/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
      interval: 10s

  worker:
    <<: *pumpfoil
    command: [pumpfoil, serve, --role, worker]

volumes:
  postgres:
